from rest_framework.routers import SimpleRouter

from money.budgets.views import BudgetViewSet
from money.debts.views import DebtRepaymentViewSet, DebtViewSet
from money.splits.views import SplitViewSet
from money.transactions.views import TransactionViewSet

router = SimpleRouter(trailing_slash=False)
router.register("transactions", TransactionViewSet)
router.register("budgets", BudgetViewSet)
router.register("debts", DebtViewSet)
router.register("debt-repayments", DebtRepaymentViewSet)
router.register("splits", SplitViewSet)

urlpatterns = router.urls
