import { choice, id, pageQuery } from '#domain/schemas/common.js';
import { ASSIGNMENT_STATES, COMPLETIONS } from '#domain/tasks.js';
import { yup } from '#domain/validation.js';
import { attachment } from './files.js';
import { pinnedForm } from './forms.js';
import {
  arrayOf,
  boolean,
  dictionary,
  integer,
  item,
  oneOf,
  person,
  record,
  string,
  time,
  uuid,
} from './shapes.js';

export const tasksQuery = pageQuery({ state: choice(ASSIGNMENT_STATES), owned: choice(['sent', 'planned']) });

export const breakdownQuery = yup.object({ groupId: id() });

export const assignmentsQuery = pageQuery({
  state: choice([...ASSIGNMENT_STATES, 'pending', 'withdrawn']),
  locationId: id(),
  withoutLocation: yup.boolean(),
});

const standing = {
  state: oneOf([...ASSIGNMENT_STATES, 'withdrawn']),
  dueAt: time.nullable(),
  doneAt: time.nullable(),
  late: boolean,
};

export const assignment = record({
  taskId: uuid,
  userId: uuid,
  ...standing,
  counted: boolean,
  checkedIds: arrayOf(string),
  responseId: uuid.nullable(),
  reopenedAt: time.nullable(),
  reopenReason: string.nullable(),
});

const location = record({
  id: uuid,
  name: string,
  ...standing,
  doneBy: person.nullable(),
  answered: boolean,
});

const checklist = arrayOf(record({ id: string, text: string, required: boolean }));

export const listedTask = item({
  creatorId: uuid,
  status: oneOf(['draft', 'scheduled', 'paused', 'sent', 'closed']),
  title: string,
  description: string,
  checklist,
  language: string,
  shownLanguage: string,
  attachments: arrayOf(attachment),
  formId: uuid.nullable(),
  formVersion: integer.nullable(),
  completion: oneOf(COMPLETIONS),
  dueAt: time.nullable(),
  dueLocal: string.nullable(),
  sentAt: time.nullable(),
  closedAt: time.nullable(),
  assignment: assignment.nullable(),
  progress: record({ assigned: integer, done: integer }).optional(),
  autoAdd: boolean.optional(),
  remindBeforeMinutes: integer.nullable().optional(),
  sendAt: time.nullable().optional(),
  repeat: dictionary.nullable().optional(),
  nextRunAt: time.nullable().optional(),
  seriesId: uuid.nullable().optional(),
});

export const task = listedTask.shape({
  machineTranslated: boolean,
  form: pinnedForm.nullable(),
  locations: arrayOf(location),
  original: record({ title: string, description: string, checklist }).optional(),
  translations: dictionary.optional(),
  coOwners: arrayOf(person).optional(),
});

const tally = { assigned: integer, done: integer, late: integer, overdue: integer, pending: integer };

export const progress = record(tally);

export const breakdown = record({
  groups: arrayOf(
    record({ groupId: uuid.nullable(), name: string.nullable(), isLocation: boolean, ...tally }),
  ),
});

export const assignee = assignment.shape({
  person,
  locationNames: arrayOf(string),
  answeredForLocation: boolean,
});

export const assignmentHistory = assignee.shape({
  locations: arrayOf(location),
  history: arrayOf(
    record({
      kind: oneOf(['assigned', 'reminded', 'done', 'extra', 'reopened', 'withdrawn', 'returned']),
      at: time,
      actor: person.nullable().optional(),
      locationName: string.nullable().optional(),
      deviceAt: time.nullable().optional(),
      checkedIds: arrayOf(string).nullable().optional(),
      responseId: uuid.nullable().optional(),
      reason: string.nullable().optional(),
    }),
  ),
});

export const headcount = record({ count: integer });
