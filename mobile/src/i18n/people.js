import i18next from 'i18next';

export const personName = (person) =>
  !person || person.former ? i18next.t('formerMember') : person.displayName;
