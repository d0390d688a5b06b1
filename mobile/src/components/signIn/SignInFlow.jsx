import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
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
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(fields.map(({ name }) => [name, ''])),
  });

  const start = useTask(async (values) => {
    const { data } = await dispatch(call(request(values)));
    setChallenge({
      id: data.challenge_id,
      contact: values[fields.at(-1).name],
      resent: Boolean(challenge),
    });
  });
  const submit = handleSubmit(start.run);

  if (challenge) {
    return (
      <CodeStep
        key={challenge.id}
        title={title}
        challenge={challenge}
        resend={{ ...start, run: submit }}
        home={home}
        onBack={() => setChallenge(null)}
      />
    );
  }

  return (
    <SignInFrame
      title={title}
      welcome={welcome}
      below={children}
      footer={<Button label={t('signIn.sendCode')} busy={start.busy} onPress={submit} />}>
      {start.problem && <SignInProblem problem={start.problem} />}
      {fields.map((field) => (
        <FormField
          key={field.name}
          control={control}
          returnKeyType="send"
          onSubmitEditing={submit}
          {...field}
        />
      ))}
    </SignInFrame>
  );
}
