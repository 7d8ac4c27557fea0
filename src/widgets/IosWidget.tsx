import { Circle, Divider, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  rotationEffect,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { CompanionEntry, ProgressContent } from '../domain/companionContent';
import type { WidgetResources, WidgetTone } from './widgetResources';

/** WidgetKit renders its placeholder with no props. */
export interface IosWidgetProps {
  entry?: CompanionEntry;
  resources?: WidgetResources;
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can use its arguments and @expo/ui, and nothing else from this module's scope.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { entry, resources } = props;
  if (!entry || !resources) {
    return (
      <VStack spacing={4} modifiers={[containerBackground('clear', 'widget')]}>
        <Image systemName="figure.walk" />
        <Text>Alongside</Text>
      </VStack>
    );
  }

  const palette = environment.colorScheme === 'dark' ? resources.dark : resources.light;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const ringsSize = isSmall ? 52 : 116;
  const ringWidth = isSmall ? 7 : 11;

  const renderTitle = (text: string, size = 13): JSX.Element => (
    <Text
      modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(palette.text), lineLimit(1)]}
    >
      {text}
    </Text>
  );

  const renderCaption = (text: string, lineCount = 1): JSX.Element => (
    <Text
      modifiers={[
        font({ size: 11 }),
        foregroundStyle(palette.textSecondary),
        lineLimit(lineCount),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  const renderValue = (content: ProgressContent, tone: WidgetTone): JSX.Element => {
    const countSize = isSmall ? 19 : 24;
    return (
      <Text
        modifiers={[
          font({ size: content.hasCount ? countSize : 13, weight: 'bold' }),
          monospacedDigit(),
          foregroundStyle(content.hasCount ? tone.text : palette.textSecondary),
          lineLimit(1),
          layoutPriority(1),
        ]}
      >
        {content.value}
      </Text>
    );
  };

  // @expo/ui cannot trim a shape, so the arc is one dash of a dashed stroke.
  const renderArc = (
    size: number,
    lineWidth: number,
    fraction: number,
    color: string,
  ): JSX.Element => {
    const circumference = Math.PI * (size - lineWidth);
    const dash = fraction < 1 ? [circumference * fraction, circumference] : [];
    return (
      <Circle
        modifiers={[
          foregroundStyle('clear'),
          frame({ width: size, height: size }),
          strokeBorder({
            content: color,
            shape: 'circle',
            style: { lineWidth, lineCap: 'round', dash },
          }),
          rotationEffect(-90),
        ]}
      />
    );
  };

  // The track is translucent because a tinted Home Screen keeps only each colour's opacity.
  const renderRing = (
    size: number,
    lineWidth: number,
    fraction: number,
    tone: WidgetTone,
  ): JSX.Element => (
    <ZStack>
      {renderArc(size, lineWidth, 1, tone.graphic + '2E')}
      {fraction > 0 && renderArc(size, lineWidth, fraction, tone.graphic)}
    </ZStack>
  );

  const renderRings = (center?: JSX.Element): JSX.Element => {
    const fractions = entry.isLocked
      ? resources.logoFractions
      : { own: entry.own.fraction, partner: entry.partner.fraction };
    return (
      <ZStack>
        {renderRing(ringsSize, ringWidth, fractions.own, palette.own)}
        {renderRing(
          ringsSize - ringWidth * 2.6,
          ringWidth * 0.65,
          fractions.partner,
          palette.partner,
        )}
        {center}
      </ZStack>
    );
  };

  const renderDate = (alignment: 'center' | 'trailing'): JSX.Element => (
    <VStack alignment={alignment} spacing={0}>
      {renderTitle(entry.weekdayText, 11)}
      {entry.dateText !== '' && renderCaption(entry.dateText)}
    </VStack>
  );

  const renderSmallRow = (content: ProgressContent, tone: WidgetTone): JSX.Element => (
    <HStack alignment="firstTextBaseline" spacing={0} modifiers={[frame({ height: 22 })]}>
      {renderTitle(content.title, 12)}
      <Spacer minLength={4} />
      {renderValue(content, tone)}
    </HStack>
  );

  const renderSmallLayout = (): JSX.Element => (
    <VStack alignment="trailing" spacing={0}>
      <HStack alignment="top" spacing={0}>
        {renderRings()}
        <Spacer minLength={0} />
        {renderDate('trailing')}
      </HStack>
      <Spacer minLength={2} />
      {renderSmallRow(entry.own, palette.own)}
      {renderSmallRow(entry.partner, palette.partner)}
      {entry.partner.hasCount && renderCaption(entry.partner.updatedText)}
    </VStack>
  );

  const renderMediumRow = (content: ProgressContent, tone: WidgetTone): JSX.Element => (
    <VStack alignment="leading" spacing={1}>
      <HStack alignment="firstTextBaseline" spacing={0}>
        {renderTitle(content.title)}
        <Spacer minLength={4} />
        {renderCaption(content.updatedText)}
      </HStack>
      <HStack alignment="firstTextBaseline" spacing={6}>
        {renderValue(content, tone)}
        {content.hasCount && renderCaption(content.detail)}
      </HStack>
      {!content.hasCount && renderCaption(content.detail)}
    </VStack>
  );

  const renderMediumLayout = (): JSX.Element => (
    <HStack spacing={16}>
      {renderRings(renderDate('center'))}
      <VStack alignment="leading" spacing={8}>
        {renderMediumRow(entry.own, palette.own)}
        <Divider />
        {renderMediumRow(entry.partner, palette.partner)}
      </VStack>
    </HStack>
  );

  const renderLockedLayout = (): JSX.Element => {
    const rings = renderRings(
      <Image systemName="lock.fill" size={ringsSize / 4.5} color={palette.textSecondary} />,
    );
    return (
      <HStack spacing={isSmall ? 0 : 16}>
        {!isSmall && rings}
        <VStack alignment="leading" spacing={2}>
          {isSmall && rings}
          {isSmall && <Spacer minLength={0} />}
          {renderTitle(resources.lockedNotice.title, 16)}
          {renderCaption(resources.lockedNotice.message, 2)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  };

  const renderProgressLayout = isSmall ? renderSmallLayout : renderMediumLayout;
  const spokenParts = entry.isLocked
    ? [resources.lockedNotice.title + '.', resources.lockedNotice.message]
    : [entry.own.accessibilityLabel, entry.partner.accessibilityLabel];

  return (
    <ZStack
      modifiers={[
        accessibilityElement('ignore'),
        accessibilityLabel(spokenParts.join(' ')),
        widgetURL(resources.homeUrl),
        containerBackground(palette.surface, 'widget'),
      ]}
    >
      {entry.isLocked ? renderLockedLayout() : renderProgressLayout()}
    </ZStack>
  );
}
