export interface Colors {
  background: string;
  surface: string;
  surfaceAlt: string;
  border: string;
  /** Outline or track of an inactive control; 3:1 against `surface`. */
  control: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  backdrop: string;
}

/** One hue in three strengths. `text` keeps 4.5:1 on `tint`; `graphic` is for shapes only. */
export interface Tone {
  graphic: string;
  text: string;
  tint: string;
}

type BaseToneName =
  'self' | 'partner' | 'plus' | 'neutral' | 'success' | 'warning' | 'precise' | 'revoked' | 'ended';

export type ToneName =
  BaseToneName | 'danger' | 'approximate' | 'paused' | 'stale' | 'unavailable' | 'arrived';

function addToneAliases(tones: Record<BaseToneName, Tone>): Record<ToneName, Tone> {
  return {
    ...tones,
    danger: tones.self,
    approximate: tones.partner,
    paused: tones.plus,
    stale: tones.warning,
    unavailable: tones.neutral,
    arrived: tones.success,
  };
}

export const lightColors: Colors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceAlt: '#F3EEE7',
  border: '#E8E2DA',
  control: '#9A9188',
  text: '#2E2A27',
  textSecondary: '#6B645E',
  primary: '#C4453F',
  onPrimary: '#FFFFFF',
  backdrop: 'rgba(46, 42, 39, 0.45)',
};

export const darkColors: Colors = {
  background: '#191614',
  surface: '#26221F',
  surfaceAlt: '#312C28',
  border: '#3B3530',
  control: '#7A7169',
  text: '#F5F0EA',
  textSecondary: '#B3AAA1',
  primary: '#FF938B',
  onPrimary: '#2A1412',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const lightTones = addToneAliases({
  self: { graphic: '#E8665F', text: '#B53C37', tint: '#FCEAE7' },
  partner: { graphic: '#4F9C8F', text: '#2B7266', tint: '#E3F1EE' },
  plus: { graphic: '#C9962B', text: '#7D5A0B', tint: '#FBF0D5' },
  neutral: { graphic: '#9A9188', text: '#5C5650', tint: '#EEEAE4' },
  success: { graphic: '#3F9A5C', text: '#27703F', tint: '#E2F3E6' },
  warning: { graphic: '#D47A35', text: '#9A4A12', tint: '#FDEADB' },
  precise: { graphic: '#4A80D1', text: '#2F5FA8', tint: '#E5EDFA' },
  revoked: { graphic: '#7C6CCB', text: '#5B4BA8', tint: '#EDEAFA' },
  ended: { graphic: '#5C5650', text: '#FFFFFF', tint: '#5C5650' },
});

export const darkTones = addToneAliases({
  self: { graphic: '#F5827A', text: '#FF938B', tint: '#432A27' },
  partner: { graphic: '#6DBBAD', text: '#7FCBBE', tint: '#213733' },
  plus: { graphic: '#DDB253', text: '#EDC873', tint: '#3D3219' },
  neutral: { graphic: '#8C837A', text: '#C9C1B8', tint: '#38332E' },
  success: { graphic: '#68BE83', text: '#8BD6A1', tint: '#1F3826' },
  warning: { graphic: '#E5975A', text: '#F5B07A', tint: '#432D1B' },
  precise: { graphic: '#7BA7EC', text: '#9CC0F7', tint: '#223149' },
  revoked: { graphic: '#A496EB', text: '#BFB3F7', tint: '#322C4D' },
  ended: { graphic: '#C9C1B8', text: '#191614', tint: '#C9C1B8' },
});
