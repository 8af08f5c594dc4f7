import type { ReactElement } from 'react';

import { ProjectEditor } from '@/components/admin/projects/ProjectEditor';

export default function NewProjectRoute(): ReactElement {
  return <ProjectEditor />;
}
