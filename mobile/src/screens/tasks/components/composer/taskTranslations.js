// A task's wording, and each of its translations, is `{ title, description, checklist: [{ id, text }] }`.

export const writtenItems = (checklist) => checklist.filter(({ text }) => text.trim());

export const itemText = (wording, id) => wording.checklist?.find((item) => item.id === id)?.text ?? '';

/** The texts of a `wording`, in the order of the `original`'s. */
export const textsOf = (original, wording = original) => [
  wording.title ?? '',
  wording.description ?? '',
  ...writtenItems(original.checklist).map(({ id }) => itemText(wording, id)),
];

export const isUnwritten = (original, wording) => textsOf(original, wording).every((text) => !text.trim());

/** Whether a machine could add to a translation: it is its own, or leaves something out. */
export function needsDraft(original, wording) {
  const texts = textsOf(original, wording);
  return wording.machine || textsOf(original).some((text, index) => text.trim() && !texts[index].trim());
}

/** A machine replaces its own earlier draft. In a person's translation it only fills the gaps. */
export function withDrafts(original, wording = {}, drafts) {
  const machine = wording.machine || isUnwritten(original, wording);
  const [title, description, ...items] = textsOf(original, wording).map((text, index) =>
    machine || !text.trim() ? drafts[index] : text,
  );
  const checklist = writtenItems(original.checklist).map(({ id }, index) => ({ id, text: items[index] }));
  return { title, description, checklist, machine };
}
