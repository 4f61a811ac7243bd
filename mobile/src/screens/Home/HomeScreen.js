import { GradientHeader, Screen } from '../../components';
import { useMe } from '../../queries/me';

export default function HomeScreen() {
  return <Screen header={<GradientHeader title={useMe()?.name} />} />;
}
