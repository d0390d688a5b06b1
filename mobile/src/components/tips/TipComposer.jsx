import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TIP_LENGTH } from '@solferd/rules/limits.js';
import { MAX_SIGNATURE_LENGTH, TIP_CATEGORIES, tipDraft } from '@solferd/rules/tips.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { tipRequests } from '../../api/tips';
import { useTipChange } from '../../hooks/useTipChange';
import { useWords } from '../../hooks/useWords';
import { haptics } from '../../utils/haptics';
import { Button } from '../Button';
import { Chips } from '../Chip';
import { FormField } from '../Field';
import { ProblemNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { categoryOptions } from './categories';

export function TipComposer({ category = TIP_CATEGORIES[0], onSent, onClose }) {
  const { t } = useWords();
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tipDraft),
    defaultValues: { category, text: '', author_label: '' },
  });
  const text = useWatch({ control, name: 'text' });
  const send = useTipChange(() => {
    haptics.success();
    onSent();
  });

  const submitTip = handleSubmit((tip) => send.run(tipRequests.submit(tip)));

  if (confirmingDiscard) {
    return (
      <Sheet title={t('tips.discardTitle')} onClose={() => setConfirmingDiscard(false)}>
        <Text color="muted">{t('tips.discardMessage')}</Text>
        <Button variant="danger" label={t('tips.discard')} onPress={onClose} />
        <Button
          variant="secondary"
          label={t('tips.keepWriting')}
          onPress={() => setConfirmingDiscard(false)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('tips.write')}
      onClose={text.trim() ? () => setConfirmingDiscard(true) : onClose}>
      <FormField
        as={Chips}
        control={control}
        name="category"
        label={t('tips.about')}
        options={categoryOptions(t)}
      />
      <FormField
        control={control}
        name="text"
        label={t('tips.text')}
        hint={t('tips.length', { length: text.length, limit: MAX_TIP_LENGTH })}
        placeholder={t('tips.prompt')}
        multiline
        style={styles.text}
      />
      <FormField
        control={control}
        name="author_label"
        label={t('tips.signature')}
        hint={t('tips.signatureHint')}
        maxLength={MAX_SIGNATURE_LENGTH}
        autoCapitalize="words"
        returnKeyType="send"
        onSubmitEditing={submitTip}
      />
      <ProblemNotice problem={send.problem} />
      <Button label={t('tips.send')} busy={send.busy} onPress={submitTip} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { height: 132 },
});
