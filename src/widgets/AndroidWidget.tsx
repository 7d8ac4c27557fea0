import type { JSX } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { CompanionEntry } from '../domain/companionContent';
import { radius, spacing } from '../theme/metrics';
import { DateLabel, Label, MediumRow, SmallRow } from './AndroidWidgetText';
import { formatRingsSvg } from './ringsSvg';
import { widgetResources, type WidgetNotice, type WidgetPalette } from './widgetResources';

// The library calls these components as plain functions: they cannot use hooks or fragments, or
// return null.

/** In dp. The launcher's grid decides it, and the user can resize the widget. */
interface WidgetSize {
  width: number;
  height: number;
}

interface LayoutProps {
  palette: WidgetPalette;
  rings: JSX.Element;
}

const PADDING = 14;
const MIN_MEDIUM_SIZE = { width: 290, height: 132 };
/** What the small layout needs beside and below its rings, and the medium layout beside them. */
const SMALL_TEXT_SIZE = { width: 74, height: 66 };
const MEDIUM_TEXT_WIDTH = 176;
const MIN_SMALL_RINGS_SIZE = 24;
/** Smaller rings have no room for the date in their centre. */
const MIN_MEDIUM_RINGS_SIZE = 104;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;
const SETUP_NOTICE: WidgetNotice = { title: 'Alongside', message: 'Open the app to get started.' };

function calculateRingsSize({ width, height }: WidgetSize, isSmall: boolean): number {
  const contentWidth = width - 2 * PADDING;
  const contentHeight = height - 2 * PADDING;
  const availableSize = isSmall
    ? Math.min(contentWidth - SMALL_TEXT_SIZE.width, contentHeight - SMALL_TEXT_SIZE.height)
    : Math.min(contentWidth - MEDIUM_TEXT_WIDTH - spacing.lg, contentHeight);
  return Math.max(availableSize, isSmall ? MIN_SMALL_RINGS_SIZE : MIN_MEDIUM_RINGS_SIZE);
}

function SmallLayout({
  entry,
  palette,
  rings,
}: LayoutProps & { entry: CompanionEntry }): JSX.Element {
  return (
    <FlexWidget style={{ ...FILL, justifyContent: 'space-between' }}>
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
      >
        {rings}
        <DateLabel entry={entry} palette={palette} alignItems="flex-end" />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', alignItems: 'flex-end' }}>
        <SmallRow content={entry.own} tone={palette.own} palette={palette} />
        <SmallRow content={entry.partner} tone={palette.partner} palette={palette} />
        {entry.partner.hasCount && (
          <Label text={entry.partner.updatedText} color={palette.textSecondary} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumLayout({
  entry,
  palette,
  rings,
  ringsSize,
}: LayoutProps & { entry: CompanionEntry; ringsSize: number }): JSX.Element {
  return (
    <FlexWidget style={{ ...FILL, flexDirection: 'row', alignItems: 'center' }}>
      <OverlapWidget style={{ width: ringsSize, height: ringsSize }}>
        {rings}
        <FlexWidget style={{ ...FILL, alignItems: 'center', justifyContent: 'center' }}>
          <DateLabel entry={entry} palette={palette} alignItems="center" />
        </FlexWidget>
      </OverlapWidget>
      <FlexWidget style={{ width: 0, flex: 1, marginLeft: spacing.lg, flexGap: spacing.sm }}>
        <MediumRow content={entry.own} tone={palette.own} palette={palette} />
        <FlexWidget style={{ width: 'match_parent', height: 1, backgroundColor: palette.border }} />
        <MediumRow content={entry.partner} tone={palette.partner} palette={palette} />
      </FlexWidget>
    </FlexWidget>
  );
}

function NoticeLayout({
  notice,
  palette,
  rings,
  isSmall,
}: LayoutProps & { notice: WidgetNotice; isSmall: boolean }): JSX.Element {
  return (
    <FlexWidget
      style={
        isSmall
          ? { ...FILL, justifyContent: 'space-between' }
          : { ...FILL, flexDirection: 'row', alignItems: 'center', flexGap: spacing.lg }
      }
    >
      {rings}
      <FlexWidget style={{ flexGap: 2 }}>
        <Label text={notice.title} color={palette.text} size={16} isBold />
        <Label text={notice.message} color={palette.textSecondary} maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  /** Undefined until the app has set a timeline. */
  entry: CompanionEntry | undefined;
  size: WidgetSize;
  palette: WidgetPalette;
}

function AndroidWidget({ entry, size, palette }: AndroidWidgetProps): JSX.Element {
  const isSmall = size.width < MIN_MEDIUM_SIZE.width || size.height < MIN_MEDIUM_SIZE.height;
  const hasProgress = entry !== undefined && !entry.isLocked;
  const notice = entry ? widgetResources.lockedNotice : SETUP_NOTICE;
  const ProgressLayout = isSmall ? SmallLayout : MediumLayout;

  const fractions = hasProgress
    ? { own: entry.own.fraction, partner: entry.partner.fraction }
    : widgetResources.logoFractions;
  const ringsSize = calculateRingsSize(size, isSmall);
  const ringsSvg = formatRingsSvg(
    { fractions, strokeWidth: isSmall ? 13 : 9, hasLock: entry?.isLocked ?? false },
    palette,
  );
  const rings = <SvgWidget svg={ringsSvg} style={{ width: ringsSize, height: ringsSize }} />;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: widgetResources.homeUrl }}
      accessibilityLabel={
        hasProgress
          ? `${entry.weekdayText}. ${entry.own.accessibilityLabel} ${entry.partner.accessibilityLabel}`
          : `${notice.title}. ${notice.message}`
      }
      style={{
        ...FILL,
        padding: PADDING,
        borderRadius: radius.card,
        backgroundColor: palette.surface,
      }}
    >
      {hasProgress ? (
        <ProgressLayout entry={entry} palette={palette} rings={rings} ringsSize={ringsSize} />
      ) : (
        <NoticeLayout notice={notice} palette={palette} rings={rings} isSmall={isSmall} />
      )}
    </FlexWidget>
  );
}

/** Returns both appearances, between which the launcher switches without running the app. */
export function renderAndroidWidget(
  entry: CompanionEntry | undefined,
  size: WidgetSize,
): WidgetRepresentation {
  return {
    light: <AndroidWidget entry={entry} size={size} palette={widgetResources.light} />,
    dark: <AndroidWidget entry={entry} size={size} palette={widgetResources.dark} />,
  };
}
