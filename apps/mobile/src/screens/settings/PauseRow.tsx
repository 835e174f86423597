import { END_OF_TIME } from '@homeport/shared';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SharingBadge } from '../../components/SharingBadge';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import { pauseBlocker, type PauseLength } from '../../location/sharing';
import { formatMoment } from '../../words/format';

export function PauseRow(): ReactNode {
  const { sharing, consent, circles } = useApp();
  const { pausedUntil, isEmergency } = useStore(consent.store);
  const blocker = useStore(circles.store, (state) => pauseBlocker(state.circles, isEmergency));
  const [isChoosing, setChoosing] = useState(false);
  const now = useNow();

  function pause(length: PauseLength): void {
    sharing.pause(length);
    setChoosing(false);
  }

  if (blocker) return <Row glyph={Pause} title="Pause sharing" tone="secondary" detail={blocker} />;
  if (now < pausedUntil) {
    const detail =
      pausedUntil === END_OF_TIME
        ? undefined
        : `Resumes by itself at ${formatMoment(pausedUntil, now)}`;
    return (
      <Row
        glyph={Play}
        title="Resume sharing"
        detail={detail}
        trailing={<SharingBadge state="paused" />}
        onPress={sharing.resume}
      />
    );
  }

  return (
    <>
      <Row glyph={Pause} title="Pause sharing" onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Sheet
          title="Pause sharing?"
          lead="All your circles will see that you are paused, but not where you are. Where you go meanwhile is never sent. An SOS or a crash alert ends the pause."
          onClose={() => setChoosing(false)}
          footer={
            <>
              <Button
                label="Pause until resumed"
                variant="outline"
                onPress={() => pause('untilResumed')}
              />
              <Button label="Pause for 8 h" variant="outline" onPress={() => pause('8h')} />
              <Button label="Pause for 1 h" onPress={() => pause('1h')} />
            </>
          }
        />
      )}
    </>
  );
}
