import {skipToken} from '@reduxjs/toolkit/query';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ChoiceOption} from '../../../components/choice';
import {SelectField} from '../../../components/SelectField';
import {useCurrentUser} from '../../../context/currentUserContext';
import {usePageItems} from '../../../hooks/usePageItems';
import {useGetGroupQuery, useListOwnGroupsInfiniteQuery} from '../../../services/groupsApi';
import type {PostFormControl} from '../postFormSchema';

export function PostTargetField({control}: {control: PostFormControl}): React.JSX.Element {
  const {t} = useTranslation('posts');
  const {storeId} = useCurrentUser();
  const {field} = useController({control, name: 'groupId'});
  const groupsQuery = useListOwnGroupsInfiniteQuery();
  const ownGroups = usePageItems(groupsQuery) ?? [];
  const selectedGroup = useGetGroupQuery(field.value ?? skipToken).currentData;

  // The cached list can lack the selected group, for example offline just after joining.
  const groups =
    selectedGroup && !ownGroups.some(group => group.id === selectedGroup.id)
      ? [selectedGroup, ...ownGroups]
      : ownGroups;
  const options: ChoiceOption<string | null>[] = groups.map(group => ({
    value: group.id,
    label: group.name,
    icon: 'account-group-outline',
  }));
  if (storeId !== null) {
    options.unshift({value: null, label: t('composer.storeFeed'), icon: 'storefront-outline'});
  }

  return (
    <SelectField
      label={t('composer.target')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
