import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'detail' | 'glyph' | 'leading'> {
  isChosen: boolean;
  onChoose(): unknown;
}

export function ChoiceRow({ isChosen, onChoose, ...row }: ChoiceRowProps): ReactNode {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={isChosen}
      onPress={onChoose}
      trailing={
        <Icon glyph={isChosen ? CircleCheck : Circle} tone={isChosen ? 'action' : 'secondary'} />
      }
    />
  );
}
