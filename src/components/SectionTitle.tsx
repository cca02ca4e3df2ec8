import {AppText} from './AppText';

export function SectionTitle({title}: {title: string}): React.JSX.Element {
  return (
    <AppText role="heading" variant="label" tone="muted" className="mt-1">
      {title}
    </AppText>
  );
}
