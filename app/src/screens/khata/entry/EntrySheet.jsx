import {
  parseNote,
  problemWhileTyping,
  readDraft,
  withAmountChecked,
  withKey,
  withoutSum,
} from '@kirana/core/entryDraft';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { TextField } from '../../../components/ui/TextField';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useFeedbackStore } from '../../../stores/feedbackStore';
import { space } from '../../../theme';
import { TONE_OF_TYPE } from '../tones';
import { AmountDisplay } from './AmountDisplay';
import { AmountOffer } from './AmountOffer';
import { DateChips } from './DateChips';
import { HardwareKeys } from './HardwareKeys';
import { Keypad } from './Keypad';

const ROOMY_WINDOW_HEIGHT = 700;
// A browser reports no keyboard; its window just becomes this short.
const KEYBOARD_WINDOW_HEIGHT = 480;

/** "Ramesh · ••3210": the last digits tell namesakes apart. */
const nameWithDigits = ({ name, phone }) => (phone ? `${name} · ••${phone.slice(-4)}` : name);

/**
 * The keypad sheet for a new or an edited entry. It shows `draft` and changes it with `setDraft`;
 * `task` is a useTask, run with the entry's fields on Save. `lead` takes the place of the words
 * that name the kind of entry, and children follow the note.
 */
export function EntrySheet({
  customer,
  balanceBefore,
  draft,
  setDraft,
  task,
  lead,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const noteField = useRef(null);
  const [writingNote, setWritingNote] = useState(false);
  const keyboardUp = useKeyboardShown() || height < KEYBOARD_WINDOW_HEIGHT;
  const onTop = useFeedbackStore((state) => state.sheets.length === 1 && !state.question);

  const press = useCallback(
    (key) => {
      noteField.current?.blur();
      setDraft((current) => withKey(current, key));
    },
    [setDraft],
  );
  const clear = useCallback(() => setDraft(withoutSum), [setDraft]);
  const setDate = useCallback((date) => setDraft((current) => ({ ...current, date })), [setDraft]);

  function save() {
    const { value } = readDraft(draft);
    if (value) task.run(value);
    else setDraft(withAmountChecked(draft));
  }

  const footer = (
    <>
      <ErrorNotice error={parseNote(draft.note).error ?? task.error} />
      {!(writingNote && keyboardUp) && (
        <Keypad roomy={height >= ROOMY_WINDOW_HEIGHT} onKey={press} onClear={clear} />
      )}
      <Button
        testID="entry-save"
        tone={TONE_OF_TYPE[draft.type]}
        label={t(lead ? 'common.save' : `entry.save.${draft.type}`)}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet testID="entry-sheet" title={nameWithDigits(customer)} footer={footer} {...sheetProps}>
      <View style={styles.fields}>
        {lead}
        <AmountDisplay
          caption={!lead && t(`entry.action.${draft.type}`)}
          draft={draft}
          balanceBefore={balanceBefore}
          error={problemWhileTyping(draft)}
        >
          <AmountOffer draft={draft} balanceBefore={balanceBefore} onChange={setDraft} />
        </AmountDisplay>
        <DateChips value={draft.date} onChange={setDate} />
        <TextField
          ref={noteField}
          testID="entry-note"
          icon="create-outline"
          spokenLabel={t('entry.note')}
          placeholder={t('entry.note')}
          enterKeyHint="done"
          value={draft.note}
          onChangeText={(note) => setDraft((current) => ({ ...current, note }))}
          onFocus={() => setWritingNote(true)}
          onBlur={() => setWritingNote(false)}
          onSubmitEditing={Keyboard.dismiss}
        />
        <HardwareKeys sum={draft.sum} active={onTop && !writingNote} onKey={press} onEnter={save} />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: 2, marginTop: -space.xs } });
