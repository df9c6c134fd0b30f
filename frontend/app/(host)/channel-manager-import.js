import ImportFlow from '@/components/channel-manager/ImportFlow';
import { useConnection } from '@/components/channel-manager/useConnection';
import { useBack } from '@/hooks/useOpen';
import ChannelManagerScreen from './channel-manager';

export default function ChannelManagerImportScreen({ navigation }) {
  const connection = useConnection();
  const back = useBack();
  if (!connection) return <ChannelManagerScreen />;
  return <ImportFlow onBack={back} onFinish={() => navigation.popTo('tabs', { screen: 'calendar' })} />;
}
