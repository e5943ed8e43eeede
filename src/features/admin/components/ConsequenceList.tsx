/** The effects of a destructive action on other records, inside its sheet. */
import { NoticeBanner } from '../../../shared/components';

type Props = { consequences: readonly string[] };

export function ConsequenceList({ consequences }: Props) {
  return consequences.map(text => (
    <NoticeBanner key={text} tone="warning" title={text} />
  ));
}
