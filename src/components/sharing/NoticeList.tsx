import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '../ui';

export type NoticeContent = ComponentProps<typeof Notice> & { title: string };

interface NoticeListProps {
  notices: NoticeContent[];
}

export function NoticeList({ notices }: NoticeListProps): ReactElement[] {
  return notices.map((notice) => <Notice key={notice.title} {...notice} />);
}
