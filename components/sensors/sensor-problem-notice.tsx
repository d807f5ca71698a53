import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import type { SensorMessages } from '@/constants/sensor-messages';
import type { SensorProblem } from '@/lib/hooks/use-sensor';
import { useServices } from '@/lib/services/context';

type Props = {
  problem: SensorProblem;
  messages: SensorMessages;
  /** Says how to continue without the sensor. */
  alternative?: string;
};

export function SensorProblemNotice({ problem, messages, alternative = '' }: Props) {
  const { system } = useServices();
  const { title, detail } = messages[problem];

  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={title}
      detail={`${detail} ${alternative}`.trim()}
    >
      {problem === 'denied' && <Chip label="Open settings" onPress={system.openSettings} />}
    </Notice>
  );
}
