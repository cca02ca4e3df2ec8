import type {Group} from '@gallihaat/models/group';
import type {PropsWithChildren} from 'react';
import {AppText} from '../../../components/AppText';
import {HeaderCard} from '../../../components/HeaderCard';
import {IconTile} from '../../../components/IconTile';
import {useGroupSummary} from '../useGroupSummary';

export function GroupHeaderCard({
  group,
  children,
}: PropsWithChildren<{group: Group}>): React.JSX.Element {
  const summary = useGroupSummary(group);
  return (
    <HeaderCard
      title={group.name}
      subtitle={summary}
      leading={<IconTile icon="account-group-outline" />}>
      {group.description !== '' && <AppText>{group.description}</AppText>}
      {children}
    </HeaderCard>
  );
}
