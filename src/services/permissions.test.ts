import { isPermissionPromptOpen, obtainPermission } from './permissions';

function createSource(permission, requestPermission = jest.fn()) {
  return { getPermission: async () => permission, requestPermission };
}

it('does not request a permission that is granted', async () => {
  const source = createSource('granted');

  expect(await obtainPermission(source)).toBe('granted');
  expect(source.requestPermission).not.toHaveBeenCalled();
});

it('requests a denied permission, for which the system may still prompt', async () => {
  const source = createSource('denied', jest.fn().mockResolvedValue('granted'));

  expect(await obtainPermission(source)).toBe('granted');
});

it('does not count a failed request as an open prompt', async () => {
  const source = createSource(
    'undetermined',
    jest.fn().mockRejectedValue(new Error('No activity')),
  );

  await expect(obtainPermission(source)).rejects.toThrow('No activity');

  expect(isPermissionPromptOpen()).toBe(false);
});
