import i18next from 'i18next';

/** "42 people", or "42 people, 5 of them external". */
export function reachText({ count, partnerCount }) {
  const people = i18next.t('audience:people', { count });
  return partnerCount ? i18next.t('audience:withExternal', { people, count: partnerCount }) : people;
}
