import type { ReactNode } from 'react';
import { Centrepiece } from '../../components/Centrepiece';
import { Mark } from '../../components/Mark';
import { Page } from '../../components/Page';
import { PaletteContext } from '../../theme/palette-context';
import { CEREMONY } from '../../theme/palettes';

/** What the app switcher shows. */
export function VeilScreen(): ReactNode {
  return (
    <PaletteContext value={CEREMONY}>
      <Page>
        <Centrepiece>
          <Mark size={96} />
        </Centrepiece>
      </Page>
    </PaletteContext>
  );
}
