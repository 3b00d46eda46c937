export { RefusedOrderScreen as default } from "@/components/screens/OrderFormScreens";
