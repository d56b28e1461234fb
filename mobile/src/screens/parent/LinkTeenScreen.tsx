import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { LinkCodeForm } from '../../features/parents/components/LinkCodeForm';
import { LinkTerms } from '../../features/parents/components/LinkTerms';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function LinkTeenScreen({ navigation }: ScreenProps<'LinkTeen'>) {
  return (
    <ScreenFrame header={<TitleBar title="Link a teen" dismissButton="back" />}>
      <ScrollBody>
        <LinkCodeForm onRequested={() => navigation.goBack()} />
        <LinkTerms />
      </ScrollBody>
    </ScreenFrame>
  );
}
