import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenBody } from '@/components/ui/screen';
import { TILT_MESSAGES } from '@/constants/sensor-messages';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { SensorProblem } from '@/lib/hooks/use-sensor';

type Props = { problem: SensorProblem; exitLabel: string; onExit: () => void };

export function TiltSensorProblem({ problem, exitLabel, onExit }: Props) {
  const { title, detail } = TILT_MESSAGES[problem];
  useAnnouncement(title);

  return (
    <ScreenBody>
      <EmptyState artwork="spirit-level" title={title} message={detail}>
        <Button variant="primary" label={exitLabel} onPress={onExit} />
      </EmptyState>
    </ScreenBody>
  );
}
