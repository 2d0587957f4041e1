import type {SupportRequest, SupportTicket} from '@mintgauge/core';
import {useMutation} from '@tanstack/react-query';
import {useUserServices} from '../context/ServicesContext';
import {fileTicket} from '../services/api/supportApi';
import type {Mutation} from './useReplica';

export function useFileTicket(): Mutation<SupportRequest, SupportTicket> {
  const {api} = useUserServices();
  return useMutation({mutationFn: request => fileTicket(api, request)});
}
