import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { call } from '../../store/call';
import { Button } from '../Button';
import { FormField } from '../Field';
import { CodeStep } from './CodeStep';
import { SignInFrame } from './SignInFrame';
import { SignInProblem } from './SignInProblem';

/** Asks for `fields`, of which the last is where the code goes, and then for the code. */
export function SignInFlow({ title, welcome, schema, fields, request, home, children }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const [challenge, setChallenge] = useState(null);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(fields.map(({ name }) => [name, ''])),
  });

  const { errors } = useFormState({ control });
  const hasFieldErrors = Object.keys(errors).length > 0;

  const start = useTask(async (values) => {
    const { data } = await dispatch(call(request(values)));
    setChallenge({
      id: data.challenge_id,
      contact: values[fields.at(-1).name],
      resent: Boolean(challenge),
    });
  });
  const submitForm = handleSubmit((values) => {
    // The keyboard would keep a failure notice scrolled out of view.
    Keyboard.dismiss();
    return start.run(values);
  });

  if (challenge) {
    return (
      <CodeStep
        key={challenge.id}
        title={title}
        challenge={challenge}
        resend={{ ...start, run: submitForm }}
        home={home}
        onBack={() => setChallenge(null)}
      />
    );
  }

  return (
    <SignInFrame
      title={title}
      welcome={welcome}
      secondaryAction={children}
      footer={<Button label={t('signIn.sendCode')} busy={start.busy} onPress={submitForm} />}>
      {start.problem && !hasFieldErrors && <SignInProblem problem={start.problem} />}
      {fields.map((field, index) => {
        const nextField = fields[index + 1];
        const returnKeyProps = nextField
          ? { onNext: () => setFocus(nextField.name) }
          : { enterKeyHint: 'send', onSubmitEditing: submitForm };
        return <FormField key={field.name} control={control} {...returnKeyProps} {...field} />;
      })}
    </SignInFrame>
  );
}
