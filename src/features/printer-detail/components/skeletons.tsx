/** Placeholders in the shape of Printer Detail's header and cards. */
import {
  RowGroupSkeleton,
  SectionHeading,
  Skeleton,
  SkeletonBlock,
  SurfaceCard,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';

export function HeadingSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={24} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={60} />
    </Skeleton>
  );
}

export function KioskCardSkeleton() {
  return (
    <Skeleton>
      <SurfaceCard>
        <SkeletonBlock width="45%" height={16} />
        <SkeletonBlock width="70%" height={12} />
        <SkeletonBlock height={35} />
        <SkeletonBlock height={24} />
      </SurfaceCard>
    </Skeleton>
  );
}

export function ActivitySkeleton() {
  return (
    <>
      <SectionHeading title={t('printerDetail.issues.title')} />
      <RowGroupSkeleton rowCount={1} />
      <SectionHeading title={t('printerDetail.tasks.title')} />
      <RowGroupSkeleton rowCount={3} />
    </>
  );
}
