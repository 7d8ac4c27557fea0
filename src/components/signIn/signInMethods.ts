import type { TextInputProps } from 'react-native';

import type { IconName } from '../ui';

type SignInMethod = 'email' | 'phone';

export interface SignInTarget {
  method: SignInMethod;
  address: string;
}

interface SignInMethodContent {
  icon: IconName;
  sentTitle: string;
  switchLabel: string;
  changeLabel: string;
  requiredMessage: string;
  field: TextInputProps & { label: string };
}

export const SIGN_IN_METHODS: Record<SignInMethod, SignInMethodContent> = {
  email: {
    icon: 'mail',
    sentTitle: 'Check your email',
    switchLabel: 'Use email instead',
    changeLabel: 'Change email',
    requiredMessage: 'Enter your email address.',
    field: {
      label: 'Email',
      placeholder: 'name@example.com',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    icon: 'chatbubble-ellipses',
    sentTitle: 'Check your messages',
    switchLabel: 'Use a phone number instead',
    changeLabel: 'Change number',
    requiredMessage: 'Enter your phone number.',
    field: {
      label: 'Phone number',
      placeholder: '+1 202 555 0142',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
};
