export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Display name',
  hint: 'Other users see it in the ranking',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;
