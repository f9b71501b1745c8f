import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Account } from '@tuition/core/account';
import { normalizeName } from '@tuition/core/students';
import { useMemo } from 'react';
import { useAdapters } from '../../ports/DeviceAdapters';
import { useAccount } from '../../session';

const QUERY_KEY = ['selectedStudentName'];

function useStorageKey(): string {
  return `selected-student:v1:${useAccount().id}`;
}

/**
 * The Students whose records the student screens show. One person has one in each workspace, so the Students
 * of a login that have one name are one person.
 */
export function useSelectedStudents(): Account['students'] {
  const { students } = useAccount();
  const { storage } = useAdapters();
  const storageKey = useStorageKey();
  const { data: storedName } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => storage.getItem(storageKey),
    networkMode: 'always',
  });
  return useMemo(() => {
    const names = students.map((student) => normalizeName(student.name));
    const selectedName = names.find((name) => name === storedName) ?? names[0];
    return students.filter((_, index) => names[index] === selectedName);
  }, [students, storedName]);
}

/** Returns a function that switches the student screens to the sibling called `name`, on this device. */
export function useSelectStudent(): (name: string) => Promise<void> {
  const { storage } = useAdapters();
  const queryClient = useQueryClient();
  const storageKey = useStorageKey();
  return async (name) => {
    await storage.setItem(storageKey, normalizeName(name));
    queryClient.setQueryData(QUERY_KEY, normalizeName(name));
  };
}
