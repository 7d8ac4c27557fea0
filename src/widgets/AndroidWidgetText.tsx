import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { CompanionEntry, ProgressContent } from '../domain/companionContent';
import type { HexColor, WidgetPalette, WidgetTone } from './widgetResources';

interface LabelProps {
  text: string;
  color: HexColor;
  size?: number;
  isBold?: boolean;
  maxLines?: number;
}

/** Font scaling is off because the widget is drawn as a bitmap of fixed size, which cannot scroll. */
export function Label({ text, color, size = 11, isBold, maxLines = 1 }: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontSize: size, fontFamily: isBold ? 'Inter_700Bold' : 'Inter_400Regular' }}
    />
  );
}

interface DateLabelProps {
  entry: CompanionEntry;
  palette: WidgetPalette;
  alignItems: 'center' | 'flex-end';
}

/** Android can delay the redraw at midnight, so a count is always shown with its date. */
export function DateLabel({ entry, palette, alignItems }: DateLabelProps): JSX.Element {
  return (
    <FlexWidget style={{ alignItems }}>
      <Label text={entry.weekdayText} color={palette.text} isBold />
      {entry.dateText !== '' && <Label text={entry.dateText} color={palette.textSecondary} />}
    </FlexWidget>
  );
}

interface RowProps {
  content: ProgressContent;
  tone: WidgetTone;
  palette: WidgetPalette;
}

function Value({ content, tone, palette, size }: RowProps & { size: number }): JSX.Element {
  return content.hasCount ? (
    <Label text={content.value} color={tone.text} size={size} isBold />
  ) : (
    <Label text={content.value} color={palette.textSecondary} size={12} isBold />
  );
}

/** The title takes the width that `trailing` leaves, so a long name is truncated first. */
function TitleRow({
  content,
  palette,
  trailing,
}: RowProps & { trailing: JSX.Element }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: 0, flex: 1, marginRight: 4 }}>
        <Label text={content.title} color={palette.text} size={12} isBold />
      </FlexWidget>
      {trailing}
    </FlexWidget>
  );
}

export function SmallRow(props: RowProps): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 24, justifyContent: 'center' }}>
      <TitleRow {...props} trailing={<Value {...props} size={18} />} />
    </FlexWidget>
  );
}

export function MediumRow(props: RowProps): JSX.Element {
  const { content, palette } = props;
  const updatedLabel = <Label text={content.updatedText} color={palette.textSecondary} />;
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <TitleRow {...props} trailing={updatedLabel} />
      <FlexWidget
        style={
          content.hasCount
            ? { flexDirection: 'row', alignItems: 'center', flexGap: 6 }
            : { marginTop: 1 }
        }
      >
        <Value {...props} size={23} />
        <Label text={content.detail} color={palette.textSecondary} maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}
