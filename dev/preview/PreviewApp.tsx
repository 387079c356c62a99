import { type ReactElement, useEffect, useState } from 'react';

import { AppRoot } from '@/providers/AppRoot';
import type { Services } from '@/services/services';

import { TestLoginChooser } from '../sign-in/TestLoginChooser';
import { createPreviewServices } from './preview-services';
import { PreviewDatePickerHost } from './stand-ins/date-picker';

export function PreviewApp(): ReactElement | null {
  const [services, setServices] = useState<Services>();
  useEffect(() => void createPreviewServices().then(setServices), []);
  if (!services) return null;
  return (
    <>
      <AppRoot services={services} />
      <PreviewDatePickerHost />
      <TestLoginChooser />
    </>
  );
}
