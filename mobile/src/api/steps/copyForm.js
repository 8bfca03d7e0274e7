import { apiFor } from '../client';
import { copyOfForm } from '../copies/content';

/** `{ type: 'copyForm', from, formId }`: makes a form like one of the organization `from`. Its result is the id. */
export async function run({ from, formId }, { api }) {
  const form = await apiFor(from).get(`/forms/${formId}`, { params: { original: true } });
  return (await api.create('/forms', copyOfForm(form))).id;
}
