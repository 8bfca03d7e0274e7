import { dropUnusedFiles, keptFilesIn } from '../formFiles';

/** `{ type: 'response', formId, body }`, from useFormFill. Each file in the answers has an upload step before it. */
export function run({ formId, body }, { api, entry, results }) {
  const uploaded = ({ keptKey }) => results[entry.steps.findIndex((step) => step.file?.keptKey === keptKey)];
  const answers = Object.entries(body.answers).map(([id, answer]) => [
    id,
    answer.keptKey ? uploaded(answer) : answer,
  ]);
  return api.create(`/forms/${formId}/responses`, { ...body, answers: Object.fromEntries(answers) });
}

export const release = (step) => dropUnusedFiles(step, keptFilesIn(step.values));
