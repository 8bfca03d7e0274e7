import { formField } from './formField';
import { PlainTextField } from './PlainTextField';

export const TextField = formField(PlainTextField);
