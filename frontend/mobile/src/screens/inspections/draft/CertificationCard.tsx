import { getFieldErrors } from '@siltline/domain/errors';
import { certificationSchema } from '@siltline/domain/schemas';
import type { Certification } from '@siltline/domain/schemas';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { AppText, Card, TextInput, showErrorToast } from '../../../components';
import { useAccount } from '../../../sync';
import type { Account } from '../../../sync';

const DRAFT_NAME = 'certification';

/** What this user last typed, in any inspection. It enters a record only on submission. */
export function getCertificationInput(account: Account): Certification {
  const { displayName } = account.store.getState().user;
  return account.getDraft(DRAFT_NAME) ?? { name: displayName, certificateNumber: '' };
}

interface CertificationCardProps {
  statement: string;
  showsErrors: boolean;
}

export const CertificationCard = memo(function CertificationCard({
  statement,
  showsErrors,
}: CertificationCardProps): ReactElement {
  const account = useAccount();
  const [input, setInput] = useState(() => getCertificationInput(account));
  const { error } = certificationSchema.safeParse(input);
  const fieldErrors = showsErrors && error ? getFieldErrors(error) : {};

  function saveInput(newInput: Certification): void {
    setInput(newInput);
    account.saveDraft(DRAFT_NAME, newInput).catch(showErrorToast);
  }

  return (
    <Card title="Certification">
      <AppText>{statement}</AppText>
      <TextInput
        label="Your name"
        autoCapitalize="words"
        value={input.name}
        error={fieldErrors.name}
        onChange={(name) => saveInput({ ...input, name })}
      />
      <TextInput
        label="Certificate number"
        hint="Remembered for your next inspection."
        autoCapitalize="characters"
        autoCorrect={false}
        value={input.certificateNumber}
        error={fieldErrors.certificateNumber}
        onChange={(certificateNumber) => saveInput({ ...input, certificateNumber })}
      />
    </Card>
  );
});
