import type { Geometry } from '@siltline/domain/geometry';
import { createDrawing, reduceDrawing } from '@siltline/domain/map';
import type { Drawing } from '@siltline/domain/map';
import type { Project } from '@siltline/domain/schemas';
import { useEffect, useReducer, useState } from 'react';
import type { ReactElement } from 'react';
import { MissingRecordState, showErrorToast, showToast, useDiscardGuard } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecoveryParam } from '../../navigation/route-recovery';
import { useAccount, useRecord } from '../../sync';
import { GeometryEditor } from './GeometryEditor';

function BoundaryEditor({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const account = useAccount();
  // The boundary as it was opened, so that the server notes a colleague's edit in the meantime.
  const [baseValues] = useState({ boundary: project.boundary });
  const [recoveredShape, storeShape] = useRecoveryParam<Drawing['shape']>('unsavedShape');
  const [drawing, dispatch] = useReducer(reduceDrawing, project.boundary, (boundary) => {
    const savedDrawing = createDrawing(boundary, 'area');
    return recoveredShape
      ? { ...savedDrawing, shape: recoveredShape, history: [savedDrawing.shape] }
      : savedDrawing;
  });
  const [isSaving, setIsSaving] = useState(false);
  const hasChanges = drawing.history.length > 0;
  const disableDiscardGuard = useDiscardGuard(hasChanges);
  const unsavedShape = hasChanges ? drawing.shape : null;
  useEffect(() => void storeShape(unsavedShape), [storeShape, unsavedShape]);

  async function saveBoundary(boundary: Geometry | null): Promise<void> {
    if (!hasChanges) return navigation.goBack();
    setIsSaving(true);
    try {
      await account.updateRecord('projects', project.id, { boundary }, { baseValues });
      showToast(boundary ? 'Boundary saved' : 'Boundary removed');
      disableDiscardGuard();
      navigation.goBack();
    } catch (error) {
      setIsSaving(false);
      showErrorToast(error);
    }
  }

  return (
    <GeometryEditor
      drawing={drawing}
      dispatch={dispatch}
      project={project}
      isSaving={isSaving}
      saveLabel="Save"
      onSave={saveBoundary}
    />
  );
}

export function MapEditorScreen({ route }: ScreenProps<'MapEditor'>): ReactElement {
  const project = useRecord('projects', route.params.projectId);
  return project ? <BoundaryEditor project={project} /> : <MissingRecordState label="project" />;
}
