import {useState, type ReactNode} from 'react';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useThisScreen} from '@/shared/navigation/useThisScreen';
import {countSubjects, useReviewSubject} from '../model/useReviewSubject';
import {ReviewStep} from './ReviewStep';

/** Leads through one address, or through several in turn. */
export function ReviewScreen({
  route: {params},
}: ScreenProps<'Review'>): ReactNode {
  const navigation = useStackNavigation();
  const thisScreen = useThisScreen();
  const [position, setPosition] = useState(0);
  const subject = useReviewSubject(params, position);

  return (
    <ReviewStep
      key={position}
      subject={{...subject, sharedLocation: params.sharedLocation}}
      number={position + 1}
      total={countSubjects(params)}
      onNext={() => {
        navigation.setParams({sharedLocation: undefined});
        setPosition(position + 1);
      }}
      // Messages come from the Paste screen, which has then done its job too.
      onFinish={() => thisScreen.close(params.of === 'messages' ? 2 : 1)}
    />
  );
}
