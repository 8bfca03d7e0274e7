import { shallowEqual, useSelector } from 'react-redux';

import { selectEntries } from '@/redux/outboxSlice';

/** The person's outbox entries in order, in all organizations, or those with these fields: `{ lane }`. */
export const useOutbox = (fields = {}) =>
  useSelector(
    (state) =>
      selectEntries(state).filter((entry) => Object.keys(fields).every((key) => entry[key] === fields[key])),
    shallowEqual,
  );
