import { Button } from '@xomnho/design';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentProps } from '../../records';
import { USER_QUERY_KEY, useSession } from '../../session';
import { PhotoBubble } from './PhotoBubble';

export function PhotoAttachment({ attachment }: AttachmentProps<'photo'>) {
  const { height, photoId, width } = attachment;
  const { t } = useTranslation();
  const { credentials, queryClient, services } = useSession();
  const getAccessToken = () => credentials.getTokens().accessToken;
  const [attempt, setAttempt] = useState({ accessToken: getAccessToken(), index: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({
      cacheKey: photoId,
      headers: { Authorization: `Bearer ${attempt.accessToken}` },
      uri: `${services.apiUrl}/photos/${photoId}`,
    }),
    [attempt, photoId, services]
  );

  function reloadImage(): void {
    setHasFailed(false);
    setAttempt({ accessToken: getAccessToken(), index: attempt.index + 1 });
  }

  // expo-image does not report the status. Any API request replaces an expired access token.
  async function recoverFromError(): Promise<void> {
    const filter = { exact: true, queryKey: USER_QUERY_KEY };
    await queryClient.refetchQueries(filter, { cancelRefetch: false });
    if (getAccessToken() === attempt.accessToken) setHasFailed(true);
    else reloadImage();
  }

  return (
    <>
      <PhotoBubble
        key={attempt.index}
        aspectRatio={width / height}
        source={source}
        onError={() => void recoverFromError()}
      />
      {hasFailed && <Button variant="link" label={t('photos.reload')} onPress={reloadImage} />}
    </>
  );
}
