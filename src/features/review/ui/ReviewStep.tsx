import type {ReactNode} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addressTitle} from '@/entities/address/model/describeAddress';
import {AddressFields} from '@/entities/address/ui/AddressFields';
import {
  useConfirmDiscard,
  useLeaveGuard,
} from '@/shared/navigation/useLeaveGuard';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {useToast} from '@/shared/ui/ToastProvider';
import {useDoubtScrolling} from '../model/useDoubtScrolling';
import {useReviewForm} from '../model/useReviewForm';
import type {Subject} from '../model/useReviewSubject';
import {BookOptions} from './BookOptions';
import {DoubtLinks} from './DoubtLinks';
import {MessageReading} from './MessageReading';
import {ParcelFields} from './ParcelFields';

interface Props {
  subject: Subject;
  number: number;
  total: number;
  onNext: () => void;
  onFinish: () => void;
}

function titleOf({subject, number, total}: Props, t: TFunction): string {
  if (total > 1) {
    return t('review.titleOfMany', {number, total});
  }
  if (!subject.label) {
    return t('review.newTitle');
  }
  return t(subject.goesTo === 'new-row' ? 'review.title' : 'review.editTitle');
}

export function ReviewStep(props: Props): ReactNode {
  const {subject, number, total, onNext, onFinish} = props;
  const {t} = useTranslation();
  const form = useReviewForm(subject);
  const leave = useLeaveGuard(form.hasEdits);
  const confirmDiscard = useConfirmDiscard();
  const {doubts} = form.editor;
  const {scrollRef, noteTop, scrollTo} = useDoubtScrolling(
    subject.goesTo === 'row' ? doubts[0]?.field : undefined,
  );
  const toast = useToast();
  const message = subject.label?.message;

  function goOn(): void {
    if (number < total) {
      onNext();
    } else {
      leave(onFinish);
    }
  }

  async function submit(): Promise<void> {
    if (!(await form.submit())) {
      return;
    }
    if (subject.goesTo === 'new-row' && total === 1) {
      toast(
        t('queue.added', {count: 1, name: addressTitle(form.editor.address)}),
      );
    }
    goOn();
  }

  async function skip(): Promise<void> {
    if (!form.hasEdits || (await confirmDiscard())) {
      goOn();
    }
  }

  return (
    <Screen
      title={titleOf(props, t)}
      scrollRef={scrollRef}
      footer={
        <>
          <DoubtLinks doubts={doubts} onPress={scrollTo} />
          <View style={styles.buttons}>
            {total > 1 && (
              <Button
                kind="soft"
                label={t('review.skip')}
                onPress={skip}
                style={styles.skip}
              />
            )}
            <Button
              label={t(
                subject.goesTo === 'new-row' ? 'review.add' : 'common.save',
              )}
              onPress={submit}
              style={styles.submit}
            />
          </View>
        </>
      }>
      {form.isRepeat && (
        <Notice
          tone="doubt"
          text={t('queue.alreadyThere', {
            count: 1,
            name: addressTitle(form.editor.address),
          })}
        />
      )}
      {message !== undefined && (
        <MessageReading message={message} parcel={form.parcel} />
      )}
      <AddressFields editor={form.editor} onFieldLayout={noteTop} />
      <BookOptions
        choice={form.bookChoice}
        isOptional={subject.goesTo !== 'book'}
      />
      <ParcelFields
        parcel={form.parcel}
        address={form.editor.address}
        isParcel={subject.goesTo !== 'book'}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: GAP},
  skip: {flex: 1},
  submit: {flex: 3},
});
