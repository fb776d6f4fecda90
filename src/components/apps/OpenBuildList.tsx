import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import type { Build } from '../../types/api';
import { truncateText } from '../../utils/truncateText';
import { Card, type IconName, LIST_ROW_TEXT_INSET, ListRow, Separator } from '../shared';

const MAX_TITLE_LENGTH = 40;

interface OpenBuildListProps {
  builds: Build[];
  onOpen: (buildId: string) => void;
}

function getAppearance({ status }: Build): { icon: IconName; tone: Tone } {
  switch (status) {
    case 'done':
      return { icon: 'play', tone: 'success' };
    case 'failed':
      return { icon: 'alert-triangle', tone: 'warning' };
    default:
      return { icon: 'tool', tone: 'accent' };
  }
}

function getTitle({ name, prompt }: Build): string {
  const title = name || prompt.replace(/\s+/g, ' ');
  const shortTitle = truncateText(title, MAX_TITLE_LENGTH);
  return shortTitle === title ? title : `${shortTitle.trimEnd()}…`;
}

export function OpenBuildList({ builds, onOpen }: OpenBuildListProps): ReactElement {
  const { t } = useTranslation('apps');

  return (
    <Card isPadded={false}>
      {builds.map((build, index) => (
        <Fragment key={build.id}>
          {index > 0 && <Separator inset={LIST_ROW_TEXT_INSET} />}
          <ListRow
            {...getAppearance(build)}
            title={getTitle(build)}
            subtitle={t(`status.${build.status}`)}
            hasChevron
            onPress={() => onOpen(build.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
