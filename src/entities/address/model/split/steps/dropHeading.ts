import {take, type Message, type Run} from '../message';
import {isRelationAt} from '../name/nameParts';
import {nameShapeOf} from '../name/nameShape';
import {isSpokenTo} from '../name/nameSigns';
import {freePhrases, isHouseNumber, looksLikeAddress} from '../phrases';

/** Above the name stand a form's title, the goods or "HOME", unless the address itself does. */
export function dropHeading(message: Message): void {
  const name = message.words.find(word => word.role === 'name');
  if (!name) {
    return;
  }
  const heading = freePhrases(message).filter(
    ([first]) => first.index < name.index && first.label === null,
  );
  const isAddressAbove =
    message.words.slice(0, name.index).some(word => word.role === 'place') ||
    heading.some(phrase => looksLikeAddress(phrase) || isHouseNumber(phrase));
  const mayBeAddressee = (phrase: Run): boolean =>
    isRelationAt(phrase, 0) ||
    (name.label !== 'name' &&
      nameShapeOf(phrase)?.isClear === true &&
      !isSpokenTo(message, phrase));
  if (!isAddressAbove) {
    take(heading.filter(phrase => !mayBeAddressee(phrase)).flat(), 'dropped');
  }
}
