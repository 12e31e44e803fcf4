import {useState, type ReactNode} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useQueue} from '@/entities/queue/model/useQueue';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useSave} from '@/shared/storage/useSave';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Screen, screenContent} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {TextBox} from '@/shared/ui/TextBox';
import {useToast} from '@/shared/ui/ToastProvider';
import {
  MAX_NOTE_LENGTH,
  MAX_NOTES,
  readNotes,
  type NotesProblem,
} from '../model/noteLines';

function problemText(problem: NotesProblem, t: TFunction): string {
  return problem.kind === 'too-many'
    ? t('notes.tooMany', {max: MAX_NOTES})
    : t('notes.lineTooLong', {line: problem.line, max: MAX_NOTE_LENGTH});
}

export function NotesScreen(): ReactNode {
  const {t} = useTranslation();
  const queue = useQueue();
  const save = useSave();
  const toast = useToast();
  const [text, setText] = useState('');
  const {notes, problem} = readNotes(text);
  const leave = useLeaveGuard(notes.length > 0);

  async function add(): Promise<void> {
    if (
      await save(() =>
        queue.add(notes.map(note => ({kind: 'item', text: note}))),
      )
    ) {
      toast(t('queue.added', {count: notes.length, name: notes[0]}));
      leave();
    }
  }

  return (
    <Screen
      fixed
      title={t('queue.add.Notes')}
      footer={
        <Button
          label={
            notes.length === 0
              ? t('review.add')
              : t('notes.add', {count: notes.length})
          }
          disabled={notes.length === 0 || problem !== null}
          onPress={add}
        />
      }>
      <View style={screenContent}>
        <TextBox
          autoFocus
          label={t('notes.list')}
          placeholder={t('notes.placeholder')}
          value={text}
          onChangeText={setText}
        />
        {problem ? (
          <Notice tone="danger" text={problemText(problem, t)} />
        ) : (
          <Text variant="caption" color="muted" centered>
            {t('notes.hint')}
          </Text>
        )}
      </View>
    </Screen>
  );
}
