import { useTranslation } from 'react-i18next';
import { optionLabel } from '#domain/forms/wording.js';
import { Button } from '../Button';
import { ChoiceField } from '../fields/ChoiceField';
import { DateField } from '../fields/DateField';
import { SelectField } from '../fields/SelectField';
import { TextField } from '../fields/TextField';
import { DecimalField } from './DecimalField';
import { PhotoInput } from './PhotoInput';
import { SignatureInput } from './SignatureInput';

// Each takes the `field`, `keepFile`, `disabled`, and the props of a field of the kit.

const MAX_ROWS = 8;

const TextInput = ({ field, keepFile, disabled, ...input }) => (
  <TextField multiline={field.type === 'longText'} readOnly={disabled} {...input} />
);

function NumberInput({ field: { min, max }, keepFile, ...input }) {
  const { t } = useTranslation('forms');
  const range = [min != null && 'min', max != null && 'max'].filter(Boolean).join('');
  return (
    <DecimalField signed={!(min >= 0)} hint={range && t(`fill.range.${range}`, { min, max })} {...input} />
  );
}

function OneOf({ field, keepFile, ...input }) {
  const { t } = useTranslation('forms');
  const Choice = input.options.length > MAX_ROWS ? SelectField : ChoiceField;
  return (
    <>
      <Choice {...input} />
      {!field.required && !input.disabled && input.value != null && (
        <Button
          variant="text"
          size="small"
          className="self-start"
          label={t('fill.clearAnswer')}
          onPress={() => input.onChange(null)}
        />
      )}
    </>
  );
}

const optionsOf = (field) => field.options.map((value) => ({ value, label: optionLabel(field, value) }));

function YesNoInput(props) {
  const { t } = useTranslation();
  const options = [true, false].map((value) => ({ value, label: t(value ? 'yes' : 'no') }));
  return <OneOf horizontal options={options} {...props} />;
}

export const INPUTS = {
  shortText: TextInput,
  longText: TextInput,
  number: NumberInput,
  singleChoice: (props) => <OneOf options={optionsOf(props.field)} {...props} />,
  multipleChoice: ({ field, keepFile, ...input }) => (
    <ChoiceField multiple options={optionsOf(field)} {...input} />
  ),
  date: ({ field, keepFile, ...input }) => <DateField clearable={!input.disabled} {...input} />,
  photo: PhotoInput,
  signature: SignatureInput,
  yesNo: YesNoInput,
};
