import { CODE_LENGTH } from '@solferd/rules/limits.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { verifyCode } from '../../store/accounts/thunks';
import { fonts, spacing } from '../../theme';
import { startOverAt } from '../../utils/navigation';
import { Button } from '../Button';
import { Field } from '../Field';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { SignInFrame } from './SignInFrame';
import { SignInProblem } from './SignInProblem';

export function CodeStep({ title, challenge, resend, home, onBack }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');

  useHardwareBack(onBack);

  const verify = useTask(async (digits) => {
    await dispatch(verifyCode({ challenge_id: challenge.id, code: digits }));
    startOverAt(home);
  });

  // No maxLength: it would cut a pasted code that has spaces in it.
  function handleCodeChange(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verify.run(digits);
  }

  const problem = verify.problem ?? resend.problem;
  return (
    <SignInFrame
      title={title}
      welcome={t('signIn.enterCode')}
      onBack={onBack}
      showImage={false}
      secondaryAction={
        <Button
          compact
          variant="quiet"
          label={t('signIn.resend')}
          busy={resend.busy}
          onPress={resend.run}
        />
      }
      footer={
        <Button
          label={t('signIn.title')}
          busy={verify.busy}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verify.run(code)}
        />
      }>
      <Column accessible gap="none">
        <Text color="muted">{t('signIn.codeSent')}</Text>
        <Text variant="label">{challenge.contact}</Text>
      </Column>
      {problem ? (
        <SignInProblem problem={problem} />
      ) : (
        challenge.resent && <Notice tone="good" message={t('signIn.resent')} />
      )}
      <Field
        autoFocus
        label={t('signIn.code')}
        hint={t('signIn.codeValidity')}
        placeholder={'–'.repeat(CODE_LENGTH)}
        value={code}
        onChange={handleCodeChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: spacing.sm, textAlign: 'center' },
});
