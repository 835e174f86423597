import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useApp } from '../../hooks/use-app';
import { PermissionStep } from './PermissionStep';

export function PermissionSteps(): ReactNode {
  const { access } = useApp();
  const [step, setStep] = useState<'whenInUse' | 'always' | 'notifications'>('whenInUse');
  const skipLocation = (): void => setStep('notifications');
  const finish = (): void => access.setup.setState({ isDone: true });

  async function askWhenInUse(): Promise<void> {
    const { location } = await access.askLocation('whenInUse');
    setStep(location === 'whenInUse' ? 'always' : 'notifications');
  }

  switch (step) {
    case 'whenInUse':
      return (
        <PermissionStep
          key={step}
          glyph={MapPin}
          title="Put yourself on the map"
          reason="Your location is locked on this phone before it is sent, and only your circle can open it. You can pause at any time."
          askLabel="Allow location"
          onAsk={askWhenInUse}
          onSkip={skipLocation}
        />
      );
    case 'always':
      return (
        <PermissionStep
          key={step}
          glyph={SunMoon}
          title="Keep sharing when the app is closed"
          reason="Homeport uses your location to update your pin, send place alerts and notice a crash, even when the app is closed or not in use."
          askLabel="Allow all the time"
          onAsk={() => access.askLocation('always').then(skipLocation)}
          onSkip={skipLocation}
        />
      );
    case 'notifications':
      return (
        <PermissionStep
          key={step}
          glyph={BellRing}
          title="Hear when it matters"
          reason="Notifications tell you when someone sends an SOS, needs a ride or gets home. Without them you could miss an emergency."
          askLabel="Allow notifications"
          onAsk={() => access.askNotifications().then(finish)}
          onSkip={finish}
        />
      );
  }
}
