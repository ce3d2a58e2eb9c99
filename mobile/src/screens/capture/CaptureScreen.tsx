import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startSession } from '../../app/sessions/changes';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatDay } from '../../lib/dates';
import type { RouteProps } from '../../navigation/routes';
import type { Draft } from '../../storage/drafts';
import { ProblemFormScreen } from '../problem/ProblemFormScreen';
import { useProblemForm, useStoredDraft, type Details } from '../problem/useProblemForm';
import { CropStep } from './CropStep';
import { MethodPicker, type Method } from './MethodPicker';
import { PictureCard } from './PictureCard';
import { usePicture } from './usePicture';

const BLANK: Draft = { text: '', title: null, subject: null };

type Props = Pick<RouteProps<'Capture'>, 'navigation'>;

export function CaptureScreen({ navigation }: Props): ReactElement {
  const draft = useStoredDraft(null);
  return draft === undefined ? <Screen /> : <NewProblem draft={draft} navigation={navigation} />;
}

function NewProblem({ draft, navigation }: Props & { draft: Draft | null }): ReactElement {
  const { t } = useTranslation('capture');
  const [method, setMethod] = useState<Method>('typed');
  const [day] = useState(() => formatDay(Date.now()));
  const flow = usePicture();
  const needsPicture = method === 'camera' || method === 'image';
  const fallback = useMemo<Details>(
    () => ({ title: method === 'typed' ? '' : t(`defaultTitles.${method}`, { day }), subject: 'maths' }),
    [method, day, t],
  );
  const form = useProblemForm({
    owner: null,
    draft,
    initial: BLANK,
    textRule: method === 'typed' ? 'required' : 'unused',
    fallback,
    async save({ text, title, subject }) {
      const sessionId = await startSession(
        // Text of nothing but markup suggests no title.
        { title: title || t('title'), subject, origin: method, problemText: text || undefined },
        needsPicture ? flow.cropped : undefined,
      );
      navigation.replace('Notebook', { sessionId });
    },
  });

  // Dragging a corner away from the screen's edge must not count as a swipe back.
  const cropping = flow.uncropped !== undefined;
  useEffect(() => navigation.setOptions({ gestureEnabled: !cropping }), [navigation, cropping]);

  if (flow.uncropped) {
    return (
      <CropStep
        picture={flow.uncropped}
        busy={flow.busy}
        onConfirm={(crop) => void flow.confirmCrop(crop)}
        onCancel={flow.cancelCrop}
      />
    );
  }

  function choose(chosen: Method): void {
    setMethod(chosen);
    if (chosen === 'camera' || chosen === 'image') void flow.pick(chosen);
  }

  return (
    <ProblemFormScreen
      form={form}
      header={<ScreenHeader title={t('title')} />}
      intro={<MethodPicker value={method} onChange={choose} />}
      insteadOfText={method === 'typed' ? undefined : <PictureCard method={method} flow={flow} />}
      submitLabel={t('start')}
      submitDisabled={needsPicture && !flow.cropped}
    />
  );
}
