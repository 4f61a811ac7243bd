import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { meKey, useMe } from './me';

const carsKey = ['cars'];
export const carModelsKey = ['carModels'];
const listKey = [...carsKey, 'list'];

export function useCars() {
  return useScreenQuery({ queryKey: listKey, queryFn: () => api.get('/cars'), meta: { offline: true } });
}

/** The car to price for: the one asked for, else the default, else the first. `cars` is the garage's query. */
export function useChosenCar(carId) {
  const cars = useCars();
  const { defaultCarId } = useMe();
  const withId = (id) => cars.data?.items.find((car) => car.id === id);
  return { cars, car: withId(carId) ?? withId(defaultCarId) ?? cars.data?.items[0] };
}

/** Adds a car or, given its id, edits one. The list shows it at once, for the screen that the form returns to. */
export function useSaveCar(carId) {
  const queryClient = useQueryClient();
  const withCar = (items, saved) =>
    items.some((car) => car.id === saved.id)
      ? items.map((car) => (car.id === saved.id ? saved : car))
      : [...items, saved];
  return useAction({
    request: (data) =>
      carId ? { method: 'patch', url: `/cars/${carId}`, data } : { method: 'post', url: '/cars', data },
    onSuccess: (saved) => queryClient.setQueryData(listKey, (list) => list && { items: withCar(list.items, saved) }),
    invalidates: [carsKey, meKey, ['services']],
  });
}

export function useDeleteCar(carId) {
  return useAction({ request: () => ({ method: 'delete', url: `/cars/${carId}` }), invalidates: [listKey, meKey] });
}

export function useOdometerLog(carId) {
  return usePagedQuery({
    queryKey: [...carsKey, carId, 'odometer'],
    url: `/cars/${carId}/odometer`,
    meta: { offline: true },
  });
}

/** `mutate({km, recordedAt?, confirmCorrection?})` */
export function useLogReading(carId) {
  return useAction({
    request: (data) => ({ method: 'post', url: `/cars/${carId}/odometer`, data }),
    invalidates: [carsKey],
  });
}

/** The owner's word on a mechanic's lower reading: `mutate(correct)` */
export function useDecideReading({ id, carId }) {
  return useAction({
    request: (correct) => ({ method: 'patch', url: `/cars/${carId}/odometer/${id}`, data: { correct } }),
    invalidates: [carsKey],
  });
}

/** The last matches stay on screen until the next arrive, so the list doesn't flicker under the thumb. */
export function useModelSearch(q) {
  return useScreenQuery({
    queryKey: [...carModelsKey, 'search', q],
    queryFn: () => api.get('/car-models', { q }),
    enabled: Boolean(q),
    placeholderData: keepPreviousData,
  });
}
