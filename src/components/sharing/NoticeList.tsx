import type { ReactElement } from 'react';
import { Notice, type NoticeProps } from '../ui';

export type NoticeContent = NoticeProps & { title: string };

interface NoticeListProps {
  notices: NoticeContent[];
}

export function NoticeList({ notices }: NoticeListProps): ReactElement[] {
  return notices.map((notice) => <Notice key={notice.title} {...notice} />);
}
