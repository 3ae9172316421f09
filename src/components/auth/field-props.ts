export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  hint: 'At least 8 characters',
  secureTextEntry: true,
  autoComplete: 'new-password',
  autoCapitalize: 'none',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
} as const;

export const CODE_FIELD_PROPS = {
  label: 'Code',
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
} as const;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Display name',
  hint: 'Other users see it in the ranking',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;
