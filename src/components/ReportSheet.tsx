import {createReportSchema, REPORT_REASONS, type ReportTarget} from '@gallihaat/models/moderation';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../context/toastContext';
import {useSchemaForm} from '../hooks/useSchemaForm';
import {useReportContentMutation} from '../services/moderationApi';
import {AppText} from './AppText';
import {BlockUserRow} from './BlockUserRow';
import {ChipGroup} from './ChipGroup';
import {FieldFrame} from './FieldFrame';
import {FormSheet} from './FormSheet';
import {FormTextField} from './FormTextField';

interface ReportSheetProps extends ReportTarget {
  /** Adds a row that blocks the target's author. */
  author?: {id: string; name: string};
  onClose: () => void;
}

const reportFormSchema = createReportSchema
  .pick({reason: true})
  .extend({note: createReportSchema.shape.note.unwrap()});

export function ReportSheet({author, onClose, ...target}: ReportSheetProps): React.JSX.Element {
  const {t} = useTranslation('moderation');
  const showToast = useShowToast();
  const [reportContent, {error, isLoading}] = useReportContentMutation();
  const form = useSchemaForm(reportFormSchema, {note: ''});
  const {field: reason, fieldState} = useController({control: form.control, name: 'reason'});

  const submitReport = form.handleSubmit(async fields => {
    const {data: report} = await reportContent({...target, ...fields});
    if (report) {
      showToast({tone: 'success', message: t('report.done')});
      onClose();
    }
  });

  return (
    <FormSheet
      title={t(`report.titles.${target.targetType}`)}
      isDirty={form.watch('note') !== ''}
      action={{label: t('report.submit'), requiresNetwork: true, isLoading, onPress: submitReport}}
      error={error}
      onClose={onClose}>
      {author && <BlockUserRow user={author} onBlocked={onClose} />}
      <AppText variant="secondary" tone="muted">
        {t('report.privacy')}
      </AppText>
      <FieldFrame
        label={t('report.reason')}
        errorMessage={fieldState.error && t('report.reasonRequired')}>
        <ChipGroup
          label={t('report.reason')}
          options={REPORT_REASONS.map(value => ({value, label: t(`report.reasons.${value}`)}))}
          value={reason.value}
          onChange={reason.onChange}
        />
      </FieldFrame>
      <FormTextField control={form.control} name="note" label={t('report.note')} />
    </FormSheet>
  );
}
