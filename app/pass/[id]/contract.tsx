import { ContractScreen } from "@/components/contracts/ContractScreen";
import { createPassRoute } from "@/components/pass/createPassRoute";

export default createPassRoute(ContractScreen);
