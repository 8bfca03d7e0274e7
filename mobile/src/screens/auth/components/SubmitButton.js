import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { colors } from '@/theme/tokens';

const GLOW = { boxShadow: `0 6px 24px -8px ${colors.accent.DEFAULT}` };

/** The main button of a `useAccountForm`, under the server's refusal if there is one. */
export function SubmitButton({ form, label }) {
  return (
    <>
      {form.refusal ? <Banner tone="danger" message={form.refusal} /> : null}
      <Button
        size="large"
        label={label}
        busy={form.busy}
        onPress={form.submit}
        style={GLOW}
        className="mt-1"
      />
    </>
  );
}
