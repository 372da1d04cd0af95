import { ALL_SURFACES, buildCatalog, buildProject } from '@/__tests__/support/factories';
import { canRevertEdit, EMPTY_HISTORY, recordEdit, revertEdit } from '@/domain/design/editHistory';
import { applyProjectChanges, normalizeProjectChanges } from '@/domain/projects/projectRules';

function createEditor(values = {}) {
  let project = buildProject({ ...ALL_SURFACES, ...values });
  let history = EMPTY_HISTORY;

  function applyEdit(requestedChanges) {
    const changes = normalizeProjectChanges(project, requestedChanges, buildCatalog());
    project = applyProjectChanges(project, changes);
    return changes;
  }

  return {
    editRemotely: applyEdit,
    editLocally(changes) {
      const previousProject = project;
      history = recordEdit(history, previousProject, applyEdit(changes));
    },
    /** Returns the edit that is sent to the server. */
    revert(direction) {
      const reversal = revertEdit(history, project, direction);
      history = reversal.history;
      return applyEdit(reversal.changes);
    },
    canRevert: (direction) => canRevertEdit(history, project, direction),
  };
}

test("undo sends only the local edit's group, and not another phone's ceiling", () => {
  const editor = createEditor();
  editor.editLocally({ floorOptionId: 'floor-2' });
  editor.editRemotely({ ceilingOptionId: 'ceiling-2' });

  expect(editor.revert('undo')).toEqual({ floorOptionId: 'floor-1' });
});

test("another phone's edit cannot be undone", () => {
  const editor = createEditor();

  editor.editRemotely({ ceilingOptionId: 'ceiling-2' });

  expect(editor.canRevert('undo')).toBe(false);
});

test('undo skips an edit that another phone has overwritten', () => {
  const editor = createEditor();
  editor.editLocally({ floorOptionId: 'floor-2' });
  editor.editLocally({ handrailStyle: 'flat' });
  editor.editRemotely({ handrailStyle: 'none' });

  expect(editor.revert('undo')).toEqual({ floorOptionId: 'floor-1' });
});

test('undo keeps the part of an edit that another phone has overwritten', () => {
  const editor = createEditor();
  editor.editLocally({ handrailStyle: 'flat', mirrorStyle: 'full' });
  editor.editRemotely({ mirrorStyle: 'none' });

  expect(editor.revert('undo')).toEqual({ handrailStyle: 'round' });
});

test("redo does not overwrite another phone's later edit", () => {
  const editor = createEditor();
  editor.editLocally({ handrailStyle: 'flat' });
  editor.revert('undo');

  editor.editRemotely({ handrailStyle: 'none' });

  expect(editor.canRevert('redo')).toBe(false);
});

test('undoing a choice for all walls restores the override that it cleared', () => {
  const editor = createEditor({ rearWallOptionId: 'wall-2' });
  editor.editLocally({ wallOptionId: 'wall-2', leftWallOptionId: null, rearWallOptionId: null });

  expect(editor.revert('undo')).toEqual({ wallOptionId: 'wall-1', rearWallOptionId: 'wall-2' });
});

test('undo restores an unrecognized value, not its fallback', () => {
  const editor = createEditor({ unrecognizedValues: { handrailStyle: 'oval' } });
  editor.editLocally({ handrailStyle: 'flat' });

  expect(editor.revert('undo')).toEqual({ handrailStyle: 'oval' });
});

test('a redone edit can be undone again', () => {
  const editor = createEditor();
  editor.editLocally({ floorOptionId: 'floor-2' });
  editor.revert('undo');
  editor.revert('redo');

  expect(editor.revert('undo')).toEqual({ floorOptionId: 'floor-1' });
});

test('an edit that changes no design field keeps the redo history', () => {
  const editor = createEditor();
  editor.editLocally({ floorOptionId: 'floor-2' });
  editor.revert('undo');

  editor.editLocally({ currentStep: 3, lightsOn: false });

  expect(editor.canRevert('redo')).toBe(true);
});
