import type { WatchLabelDto } from '@mitaine/contract';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { AccountStackParams } from '../../navigation/types';
import { ChildStep } from './ChildStep';
import { ConsentStep } from './ConsentStep';
import { ManualStep } from './ManualStep';
import { ScanStep } from './ScanStep';
import { usePairing } from './usePairing';

const STEPS = {
  scan: ScanStep,
  manual: ManualStep,
  child: ChildStep,
  consent: ConsentStep,
};

function PairingSteps({ linked }: { linked: WatchLabelDto }) {
  const pairing = usePairing(linked);
  const Step = STEPS[pairing.step];
  return <Step pairing={pairing} />;
}

export function PairWatchScreen() {
  const { params } = useRoute<RouteProp<AccountStackParams, 'PairWatch'>>();
  const linked = { imei: params?.imei ?? '', pairingCode: params?.code ?? '' };
  // A link to another watch starts over.
  return <PairingSteps key={linked.imei} linked={linked} />;
}
