import type { ReactElement } from 'react';

import { ViewablePhoto } from '@/components/form/ViewablePhoto';

interface PostPhotoProps {
  photoKey: string;
  authorName: string;
}

export function PostPhoto({ photoKey, authorName }: PostPhotoProps): ReactElement {
  return (
    <ViewablePhoto
      photo={{ fileName: null, key: photoKey }}
      accessibilityLabel={`View photo by ${authorName}`}
      aspectRatio={16 / 9}
    />
  );
}
