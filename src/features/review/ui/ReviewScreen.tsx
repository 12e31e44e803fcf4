import {useState, type ReactNode} from 'react';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {countSubjects, useReviewSubject} from '../model/useReviewSubject';
import {ReviewStep} from './ReviewStep';

/** Leads through one address, or through several in turn. */
export function ReviewScreen({
  route: {params},
}: ScreenProps<'Review'>): ReactNode {
  const navigation = useStackNavigation();
  const [position, setPosition] = useState(0);
  const subject = useReviewSubject(params, position);

  return (
    <ReviewStep
      key={position}
      subject={subject}
      number={position + 1}
      total={countSubjects(params)}
      onNext={() => setPosition(position + 1)}
      // Messages come from the Paste screen, which has then done its job too.
      onFinish={() => navigation.pop(params.of === 'messages' ? 2 : 1)}
    />
  );
}
